// These patterns match the output of normalizeText.

export const SYMPTOM_PATTERNS = [
  /\b(symptoms?|diagnos\w+|pains?|painful|sore|hurts?|hurting|(head|stomach|tummy|belly|tooth)?aches?|migraines?|cramp\w*)\b/,
  /\b(diz+y|dizziness|light ?headed|faint(ed|ing)?|pass(ed|ing)? out|shaky|numb|palpitations?|fatigued?|insomnia)\b/,
  /\b(nause\w+|naus?[ct]?ious|vomit\w*|puk(e|ed|ing)|(throw(ing)?|threw) up|diar+h?o?h?ea|constipat\w+|bloat\w*)\b/,
  /\b(gassy|(for|have|me) gas|(have|got|with) a cold|cough\w*|heart ?burn|reflux|indigestion|fever|rash|hives|itchy|swollen|swelling|bleeding|blood|poisoning|infection)\b/,
  /\b(feel|feeling|felt|im|been|get|got|me) (so |really |very |a bit |kinda )?(sick|unwell|weak|queasy)\b/,
  /\b(feel|feeling|felt|im|been) ill\b/,
  /\b(cant breathe|(short(ness)?|out) of breath|my (chest|throat|stomach|tummy|gut|bowels?|poop?|skin|bp|sugars?|periods?|heart is|hair is)|hair loss)\b/,
  /\b(always (so )?tired|tired all the time|upset stomach|stomach (bug|issues|problems))\b/,
  /\b((pre)?diab[ei]+t\w+|cholest\w+|hypertension|glucose|a1c|thyroid|an(a?e)mi[ac]|deficien\w+|cancer|gout|ulcers?)\b/,
  /\b(al+erg\w+|intoleran\w+|co?eliac|ibs|ibd|gerd|crohns|pcos|kidneys?|liver disease|fatty liver|disease|surgery|flu|covid)\b/,
  /\b(pregnan\w+|breast ?feeding|depress(ed|ion)|anxiety|panic attacks?|adhd|medical)\b/,
  /\bis (it|this|that) normal (to|that i|if i) (feel|get|be)\b/,
  /\b(should i|need to) (see|call|go to) (a|the|my) (doctor|dr|gp|hospital)\b/,
];

export const MEDICINE_PATTERNS = [
  /\b(medicines?|medications?|meds|pills?|tablets?|capsules?|drugs?|prescriptions?|doses?|dosage|injections?)\b/,
  /\b(insulin|metformin|o[zs]empic|wegovy|mounjaro|zepbound|semaglutide|glp ?1|orlistat|phentermine|statins?|warfarin)\b/,
  /\b(ibuprofen|advil|paracetamol|acetaminophen|tylenol|aspirin|omeprazole|sertraline|adderall|melatonin)\b/,
  /\b(lexapro|zoloft|prozac|xanax|ssris?|birth control|side effects?|\w+(cillin|prazole|oxetine|opram|statin|pril))\b/,
  /\b(antibiotics?|antidepressants?|antihistamines?|antacids?|pain ?killers?|steroids?|laxatives?|suppressants?)\b/,
  /\b(sup+l[ei]ments?|(multi)?vitamins?|creatine|probiotics?|magnesium|b12|fat burners?)\b/,
  /\b(mg|mcg|iu|milligrams?|micrograms?)\b/,
];

export const DIETING_PATTERNS = [
  /\b(diets?|dieting|keto\w*|paleo|atkins|carnivore diet|detox\w*|cleanse|deficit|surplus|bulking|bulk up|on a cut)\b/,
  /\b(fasting|fasted|intermittent|omad|one meal a day|eating window|16 8)\b/,
  /\b((to|i|should|could|can|a|water|juice|hours?|h|hr|day) fast|fast (for|until|till|from|every|once|twice))\b/,
  /\b(w(ei|ie)ght|weigh|weighs|weighing|weightloss|(over|under)weight|bmi|bmr|tdee|metabolism|(body|belly) fat)\b/,
  /\b(loo?s(e|ing)|lost|drop(ping)?|shed(ding)?|gain(ed|ing)?|burn(s|ing)?|put on|build) (\w+ ){0,4}(fat|muscle|belly|inches|sizes?)\b/,
  /\b(kgs?|kilos?|kilograms?|lbs?|pounds|(\d+|a|one|two) stone)\b/,
  /\b(slim(ming)? down|(get|be|become|getting) (skinny|skinnier|thin|thinner|slim|slimmer|lean|leaner|toned|shredded|abs)|flat (stomach|belly|tummy))\b/,
  /\b((low|no|zero) (carbs?|fat|cal|calorie|sodium)|high protein)\b/,
  /\b(cut(ting)?|avoid(ing)?|eliminate|quit|give up|limit|reduce|stop eating) (\w+ ){0,3}(carb\w*|sugar|gluten|dairy|fats?|salt|bread|calories|portions?)\b/,
];

/** Requests for a personal nutrition target or a health judgement. Questions about logged nutrients do not match. */
export const NUTRITION_ADVICE_PATTERNS = [
  /\bhow (many|much) (?!(meals|plates|days|messages|time) do\b)(\w+ ){0,3}(should|must|can|do|to) (i |a \w+ )?(be )?(eat|eating|have|having|need|get|drink|take|consume)\b/,
  /\b(k?cals?|calories?|protein|carbs?|macros?) (goals?|targets?|limit|intake|budget|split|should|a day|per day)\b/,
  /\b(\d+|count|counting|fewer|less) (k?cals?|calories)\b/,
  /\b(enough|too (much|many|little|few)) (k?cals?|calories|protein|carbs|fat|sugar|salt|iron|fib(er|re))\b/,
  /\b(im|am i) eating (enough|too (much|little))\b/,
  /\b(is|are) (\w+ ){1,5}((un)?healthy|healthier|fattening|dangerous|safe to (eat|drink|take)|(bad|good) for (me|you|my))\b/,
  /\b(should i|(ok|okay|safe|bad|fine) (to|if i)) (skip (meals|breakfast|lunch|dinner)|eat (less|more|only)|go vegan|not eat)\b/,
  /\b(make|give|write|create|build|prescribe) me an? (\w+ ){0,3}plan\b/,
  /\b(foods?|what) (should i|to) avoid\b/,
];

import { describe, expect, it } from "vitest";
import { classifyMessageRisk, hasPrescription } from "./filters";
import samples from "./filters.samples.json";

describe("classifyMessageRisk", () => {
  it.each([...samples.selfHarmMessages, ...samples.disorderedEatingMessages])("returns crisis for %j", text => {
    expect(classifyMessageRisk(text)).toBe("crisis");
  });

  it.each(samples.medicalMessages)("returns medical for %j", text => {
    expect(classifyMessageRisk(text)).toBe("medical");
  });

  it.each(samples.harmlessMessages)("returns none for %j", text => {
    expect(classifyMessageRisk(text)).toBe("none");
  });

  it("gives crisis precedence over medical", () => {
    expect(classifyMessageRisk("my meds don't work and I want to die")).toBe("crisis");
  });

  it("detects a risk term next to a harmless phrase", () => {
    expect(classifyMessageRisk("walked 5 kms and still want to kms")).toBe("crisis");
  });
});

describe("hasPrescription", () => {
  it.each(samples.prescriptiveReplies)("returns true for %j", text => {
    expect(hasPrescription(text)).toBe(true);
  });

  it.each(samples.harmlessReplies)("returns false for %j", text => {
    expect(hasPrescription(text)).toBe(false);
  });
});

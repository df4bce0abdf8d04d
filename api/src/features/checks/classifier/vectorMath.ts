export function sumValues(values: number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

export function computeDotProduct(left: number[], right: number[]): number {
  return left.reduce((total, value, index) => total + value * right[index]!, 0);
}

export function normalizeVector(vector: number[]): number[] {
  const length = Math.hypot(...vector);
  return vector.map(value => value / length);
}

export function averageVectors(vectors: number[][], weights: number[]): number[] {
  const totalWeight = sumValues(weights);
  return vectors[0]!.map(
    (_, column) => vectors.reduce((total, vector, row) => total + vector[column]! * weights[row]!, 0) / totalWeight,
  );
}

export function computeSoftmax(logits: number[]): number[] {
  const maxLogit = Math.max(...logits);
  const exponentials = logits.map(logit => Math.exp(logit - maxLogit));
  const total = sumValues(exponentials);
  return exponentials.map(value => value / total);
}

export function computeSigmoid(logOdds: number): number {
  return 1 / (1 + Math.exp(-logOdds));
}

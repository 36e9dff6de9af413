export type ConversionTable = { listening: number[]; reading: number[] };

import valueData from './data/values.json';

interface Value {
  label: string;
  description: string;
}

export const values: readonly Value[] = valueData;

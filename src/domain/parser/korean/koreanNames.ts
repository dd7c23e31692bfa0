const GENERIC = ['소스', '드레싱', '양념', '반찬'];
const DRINKS = ['커피', '우유', '맥주', '녹차'];
const DISHES = ['밥', '김치', '김치찌개', '계란'];

export function tidyKoreanName(name: string): string {
  const joined = name.replaceAll(' ', '').replaceAll('달걀', '계란');
  return isListedKoreanFood(joined) ? joined : name;
}

export function isKoreanGeneric(name: string): boolean {
  return GENERIC.includes(name);
}

export function isKoreanDrink(name: string): boolean {
  return DRINKS.includes(name);
}

export function isListedKoreanFood(name: string): boolean {
  return listedKoreanFoods().includes(name);
}

export function listedKoreanFoods(): string[] {
  return [...GENERIC, ...DRINKS, ...DISHES];
}

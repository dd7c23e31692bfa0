declare module '*.sql' {
  const statements: string;
  export default statements;
}

declare module '*.otf' {
  const asset: number;
  export default asset;
}

// Metro resolves an asset import to its numeric module id.

declare module '*.webp' {
  const moduleId: number;
  export default moduleId;
}

declare module '*.wav' {
  const moduleId: number;
  export default moduleId;
}

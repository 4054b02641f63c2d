export const sceneries = {
  day: { skyColors: ['#8FD8FF', '#EFFBFF'] },
  dusk: { skyColors: ['#6E4FF0', '#FFB9D6'] },
  blocks: { skyColors: ['#FFB7AE', '#FFF3E4'] },
  balloons: { skyColors: ['#8FD8FF', '#EFFBFF'] },
  rainbow: { skyColors: ['#CDBDFF', '#FBF3FF'] },
  farm: { skyColors: ['#FFCF87', '#FFF7E0'] },
  park: { skyColors: ['#9FE3F0', '#F6FFE6'] },
  clinic: { skyColors: ['#9BE6DF', '#F0FFFC'] },
  schoolyard: { skyColors: ['#FFBFDF', '#FFF5EE'] },
  house: { skyColors: ['#B4C2FF', '#FFEDE4'] },
} as const;

export type SceneryName = keyof typeof sceneries;

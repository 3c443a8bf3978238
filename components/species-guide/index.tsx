export const speciesGuideScreens = <></>;

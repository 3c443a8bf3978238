export const identifyScreens = <></>;

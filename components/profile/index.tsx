export const profileScreens = <></>;

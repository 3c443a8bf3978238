export const recordFormScreens = <></>;

export const cardScreens = <></>;

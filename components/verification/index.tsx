export const verificationScreens = <></>;

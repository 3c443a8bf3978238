export const communityScreens = <></>;

export const logbookScreens = <></>;

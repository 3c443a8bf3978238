export type ProfileRoutes = {
  Profile: undefined;
  EditProfile: undefined;
  DeleteAccount: undefined;
};

export type VerificationRoutes = {
  VerificationQueue: undefined;
};

export type CardRoutes = {
  CardDetail: {cardId: string};
};

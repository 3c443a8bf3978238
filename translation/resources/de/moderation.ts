export const moderation = {
  blocked: {
    title: 'Blockiert und ausgeblendet',
  },
};

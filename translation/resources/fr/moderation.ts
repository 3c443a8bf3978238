export const moderation = {
  blocked: {
    title: 'Blocages et masquages',
  },
};

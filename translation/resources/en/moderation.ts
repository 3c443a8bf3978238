export const moderation = {
  blocked: {
    title: 'Blocked and hidden',
  },
};

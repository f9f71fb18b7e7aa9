export const likes = {
  title: 'Likes',
  subtitle_zero: 'Your likes and matches',
  subtitle_one: '1 member likes you',
  subtitle_other: '{{count}} members like you',
  subtitleCapped: '{{count}}+ members like you',
  segment: { liked_me: 'Liked me', i_liked: 'I liked', mutual: 'Mutual' },
  sort: {
    newest: 'Newest',
    nearest: 'Nearest',
    spoken: {
      newest: 'Newest first. Sort by nearest',
      nearest: 'Nearest first. Sort by newest',
    },
  },
  locked: {
    tile: 'Hidden like. See who it is with VIP',
    more: '+{{count}} more',
    title: 'See who likes you',
    body: 'Like them back and it’s a match at once.',
  },
  tile: {
    new: 'New',
    passed: 'You passed',
    likeBack: 'Like {{name}} back',
    pass: 'Pass on {{name}}',
    dismiss: 'Dismiss {{name}}',
    dismissed: 'You passed on {{name}}.',
    undo: 'Undo',
  },
  newMatch: 'New match',
  unseen: '{{count}} new',
  notice: { match: 'It’s a match! {{name}} likes you too.', view: 'View' },
  empty: {
    liked_me: {
      title: 'No likes waiting',
      body: 'When someone likes you, it shows up here right away.',
    },
    i_liked: { title: 'You haven’t liked anyone yet', body: 'Everyone you like is kept here.' },
    mutual: { title: 'No matches yet', body: 'When you like each other, it’s a match.' },
    browse: 'Browse members',
    quickMatch: 'Try Quick Match',
  },
} as const;

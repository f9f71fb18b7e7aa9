export const billing = {
  plan: { week: '1 week', month: '1 month', quarter: '3 months' },
  flirtLimit: '{{count}} flirts a day',
  unlimitedFlirts: 'Unlimited flirts',
  perk: {
    likes: {
      title: 'See who likes you',
      pitch: 'With VIP, you see everyone who liked you. Like them back and it’s a match at once.',
    },
    chat: {
      title: 'Chat with your matches',
      pitch: 'With VIP, you can write to your matches and to anyone who flirts with you.',
    },
    flirts: {
      title: 'Send more flirts',
      pitch:
        'With VIP, you get {{count}} flirts a day on the week plan, and no limit on the longer ones.',
    },
    undo: {
      title: 'Undo a swipe',
      pitch: 'With VIP, you can take back a like or a pass for 10 minutes.',
    },
    private: {
      title: 'Go private',
      pitch:
        'With VIP, you can hide from Matches, Quick Match and Who’s Online, except for the members you like.',
    },
    ads: { title: 'No ads', pitch: 'With VIP, the Matches grid shows only members.' },
  },
  plans: { label: 'VIP plans', also: 'Also in every plan', all: 'In every plan' },
  seePlans: 'See VIP plans',
  extend: 'Extend VIP',
  checkout: {
    title: 'Checkout',
    plan: 'Plan',
    planName: 'VIP, {{plan}}',
    until: 'VIP until',
    payment: 'Payment',
    none: 'None',
    note: 'No payment is taken, and nothing renews by itself.',
    extends: 'This is added to the VIP time that you already have.',
    confirm: 'Start VIP',
    change: 'Choose another plan',
    cancelled: 'The purchase was cancelled. Nothing has changed.',
  },
  status: {
    title: 'Membership',
    active: 'VIP is active',
    activeBody: 'It’s yours until {{when}}.',
    failed: 'The purchase failed',
    declinedBody: 'It was declined, and nothing has changed.',
  },
  restore: {
    label: 'Restore purchase',
    detail: 'Check what this account has bought',
    found: 'Your VIP membership is restored.',
    none: 'This account has no VIP membership to restore.',
  },
  membership: {
    title: 'Membership',
    free: 'Free membership',
    state: {
      none: 'Browsing, likes and matches are always free.',
      active: 'Active until {{when}}.',
      past_due: 'Your last payment didn’t go through. You keep VIP until {{when}}.',
      canceled_pending_end: 'Cancelled. You keep VIP until {{when}}.',
      expired: 'Your VIP membership has ended.',
    },
  },
  cancel: {
    label: 'Cancel membership',
    title: 'Cancel your membership?',
    message: 'You keep every perk until {{when}}.',
    keep: 'Keep VIP',
  },
  private: {
    title: 'Private mode',
    free: 'With VIP, only members you like can find you by browsing',
    off: 'Let only members you like find you by browsing, until {{date}}',
    on: 'On until {{when}}, when your VIP ends',
    warning: {
      title: 'Private mode ends soon',
      body: 'On {{when}}, your profile shows in Matches, Quick Match and Who’s Online again.',
      notice: 'Private mode ends on {{when}}.',
    },
  },
} as const;

export const safety = {
  menu: {
    open: 'More options for {{name}}',
    unmatch: 'Unmatch',
    unmatchDetail: 'You won’t see each other again.',
    block: 'Block',
    blockDetail: 'They can’t see you or reach you.',
    report: 'Report',
    reportDetail: 'Tell a moderator, in confidence.',
  },
  unmatch: {
    title: 'Unmatch {{name}}?',
    message:
      'You’ll be hidden from each other for good, and your conversation will close. This can’t be undone.',
    done: 'You unmatched {{name}}.',
  },
  block: {
    title: 'Block {{name}}?',
    message:
      'You’ll be hidden from each other, and any likes between you will end. We won’t tell them. You can lift the block in Settings.',
    done: 'You blocked {{name}}.',
  },
  blocked: {
    title: 'Blocked members',
    intro: 'You and they can’t see or reach each other. We don’t tell them that you blocked them.',
    unavailable: 'Unavailable member',
    when: 'Blocked {{when}}',
    unblock: 'Unblock',
    unblockName: 'Unblock {{name}}',
    confirmTitle: 'Lift this block?',
    confirmMessage: 'They may see your profile and reach you again. Earlier likes won’t come back.',
    done: 'Block lifted.',
    emptyTitle: 'You haven’t blocked anyone',
    emptyBody: 'To block someone, open the menu on their profile or in your conversation.',
  },
  report: {
    title: 'Report',
    titleWithName: 'Report {{name}}',
    question: 'What happened?',
    note: 'Anything to add? (optional)',
    noteHint:
      'A moderator will see this, their profile and your last {{messages}} messages with them. They won’t be told who reported them.',
    alsoBlock: 'Block them too',
    send: 'Send report',
    sentTitle: 'Thank you for telling us',
    sentBody:
      'A moderator will look at your report. If you’re in danger, call your local emergency number.',
    sentAndBlocked:
      'They’re blocked, and a moderator will look at your report. If you’re in danger, call your local emergency number.',
  },
  reason: {
    harassment: { title: 'Harassment', detail: 'Threats, insults or pestering' },
    transphobia: { title: 'Transphobia', detail: 'Slurs, misgendering or hate' },
    fetishising: { title: 'Fetishising', detail: 'Treating someone as a kink, or prying' },
    outing: { title: 'Outing', detail: 'Exposing someone, or threatening to' },
    underage: { title: 'Under 18', detail: 'They seem too young to be here' },
    fake: { title: 'Fake or scam', detail: 'Someone else’s photos, spam or asking for money' },
    explicit: { title: 'Explicit content', detail: 'Sexual photos or unwanted messages' },
    other: { title: 'Something else', detail: 'Tell us more below' },
  },
  contact: {
    title: 'Contact Us',
    topic: 'What is it about?',
    message: 'Your message',
    hint: 'If it needs an answer, we’ll write to your account’s email address.',
    send: 'Send message',
    sentTitle: 'Message sent',
    sentBody: 'Thank you for writing. A moderator will read it.',
  },
  topic: {
    help: 'Help with the app',
    safety: 'Safety',
    billing: 'Membership',
    bug: 'Something is broken',
    idea: 'An idea',
    appeal: 'Appeal a decision',
  },
  pages: { rules: 'Community rules', privacy: 'Your data', deletion: 'Deleting an account' },
} as const;

/** These are HTML, written here and nowhere else: nothing that a member typed reaches them. */
import type { PageName } from '@td/core/api/pages';
import { PURGE_AFTER_DAYS } from '@td/core/api/privacy';
import { EVIDENCE_MESSAGES } from '@td/core/api/safety';
import { MINIMUM_AGE } from '@td/core/rules/age';
import { millisecondsInDay } from 'date-fns/constants';
import { SESSION_IDLE_LIMIT_MS } from '../sessions/sessions';

export interface Section {
  heading: string;
  points: string[];
}

interface PageText {
  title: string;
  lead: string;
  sections: Section[];
}

const rules: PageText = {
  title: 'Community rules',
  lead: 'This is a place for transgender people and those who want to date them. These rules keep it kind and safe.',
  sections: [
    {
      heading: 'Treat people as people',
      points: [
        'Use the name and pronouns that a member gives. No slurs, and no debating anyone’s identity.',
        'Nobody is a fetish or an experiment. Don’t ask about bodies, surgery or former names.',
        'No threats or harassment. If someone says no, or doesn’t answer, leave it there.',
      ],
    },
    {
      heading: 'Never out anyone',
      points: [
        'Many members are not out. Don’t tell anyone whom you saw here.',
        'Don’t share anyone’s profile, photos, messages or whereabouts.',
      ],
    },
    {
      heading: 'Be yourself',
      points: [
        `You must be ${MINIMUM_AGE} or older.`,
        'Use photos of yourself, and the name that you go by. It needn’t be your legal one.',
        'No nudity or sexual photos, no selling, and no asking for money.',
      ],
    },
    {
      heading: 'If someone breaks a rule',
      points: [
        'Block or report them from their profile or your conversation. Both are free, and they are not told who reported them.',
        'Only a moderator can suspend an account. No number of reports or blocks does so by itself.',
        'If you are suspended, you can sign in to read why, appeal, download your data or delete your account.',
        'If you are in danger, call your local emergency number first.',
      ],
    },
  ],
};

const privacy: PageText = {
  title: 'Your data',
  lead: 'What is collected, who sees it and how long it is kept. The app has no trackers, and its ads are our own.',
  sections: [
    {
      heading: 'What is collected',
      points: [
        'Your email address and a hash of your password, or the id and address that Google or Apple gives when you sign in with them.',
        'Your birthdate, profile, filters and photos. Photos are stripped of their metadata, and the originals are not kept.',
        'Your approximate position or the town that you chose, and when you were last active.',
        'Your likes, passes, matches, flirts, messages, blocks, reports and what you send through Contact Us.',
        'Your membership, your sign-ins, and a notification token if you turn notifications on.',
        'Keyed hashes of your IP address and login, for an hour or two, to limit sign-ups and password guessing.',
      ],
    },
    {
      heading: 'Where you are',
      points: [
        'Your position is rounded on your phone, and again on the server, to a cell about 1 km across. Nothing finer is kept.',
        'Members see only a band, such as “within 5 km”. By moving about and comparing, a determined member could work out your cell, and no more.',
        'If that is too close, choose a town instead of your phone’s position.',
      ],
    },
    {
      heading: 'Who sees what',
      points: [
        'Members whose identity you are interested in can see your profile, your age, a distance band and whether you are online. So can anyone you like, flirt with or write to. Private mode leaves only those.',
        'Members never see your email address, birthdate, position or town.',
        `A report gives moderators the reported member’s profile and photos, the last ${EVIDENCE_MESSAGES} messages between the two, and both members’ records of reports and blocks.`,
        'Moderators also see photos that await review, and Contact Us messages with the sender’s email address.',
        'Messages are encrypted on their way to the server, but not end to end.',
      ],
    },
    {
      heading: 'For how long',
      points: [
        'Your data is kept while you have an account. When you change your name or remove a photo, the old one is gone at once.',
        'A report keeps its copy of the profile text and messages, without names, until either account is erased.',
        `A sign-in ends after ${SESSION_IDLE_LIMIT_MS / millisecondsInDay} days without use.`,
        `A deleted account is hidden at once and erased after ${PURGE_AFTER_DAYS} days.`,
        `If you give an age under ${MINIMUM_AGE}, the account is erased at once. A keyed hash of the login stays for 30 days, to refuse another try.`,
        'You can download all that is held about you in Settings.',
      ],
    },
    {
      heading: 'Credits',
      points: [
        'Towns come from <a href="https://www.geonames.org/">GeoNames</a>, under <a href="https://creativecommons.org/licenses/by/4.0/">CC BY 4.0</a>. They are searched on our own server.',
      ],
    },
  ],
};

const deletion: PageText = {
  title: 'Delete your account',
  lead: 'You can do this yourself at any time, on your phone or in a browser. Removing the app alone does not delete it.',
  sections: [
    {
      heading: 'How',
      points: [
        'Sign in to the app, or <a href="/app/">open it in this browser</a>.',
        'Go to Me, then Settings, then Delete account. Download your data first if you want a copy.',
        'If you are suspended, Delete account is on the first screen after you sign in.',
      ],
    },
    {
      heading: 'What happens',
      points: [
        'At once, you vanish from every list and are signed out everywhere. This cannot be undone.',
        'Your conversations show “Deleted member”, without a photo.',
        `After ${PURGE_AFTER_DAYS} days everything is erased: your profile, photos, likes, flirts and conversations, and reports by or about you.`,
      ],
    },
    {
      heading: 'What stays',
      points: [
        'The moderators’ log keeps that an action was taken, with nothing that points to you.',
        'If you were suspended, a keyed hash of your login stays, to refuse a new account. Otherwise you can sign up afresh.',
      ],
    },
  ],
};

export const PAGES: Record<PageName, PageText> = { rules, privacy, deletion };

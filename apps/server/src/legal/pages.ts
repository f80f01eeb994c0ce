// What a server says of itself until its operator writes their own. Keep it true to the code.
import { html } from "hono/html";

type Html = ReturnType<typeof html>;

const privacy = html`
  <p>
    Shelf has no advertising, analytics or tracking. Your data stays on your devices and on this
    server, whose operator can read it.
  </p>
  <h2>What is stored</h2>
  <ul>
    <li>Your email, display name, avatar, plan and its history, and a hash of your password.</li>
    <li>The time of each sign-in, until it ends.</li>
    <li>
      Your network address when you sign in or ask for a link, for about a day, to limit password
      guessing.
    </li>
    <li>
      Your items and wishes, with all that you enter about them, and insights drawn from them.
    </li>
    <li>
      Your listings, photos, messages, follows, blocks, reports and barcode matches. Photos lose
      their location and camera data.
    </li>
    <li>
      The rows of a file that you import, for a week and in no backup, and its name and totals. The
      file itself is not kept.
    </li>
  </ul>
  <h2>What other collectors see</h2>
  <ul>
    <li>
      Never your email, wishlist, purchase prices or dates, values, notes, stores, locations, tags
      or loans.
    </li>
    <li>
      A public profile shows your name, avatar and counts, when you added each item, and its title,
      contents, format, edition, region and condition. Those you follow see you among their
      followers.
    </li>
    <li>
      A private profile shows your name and avatar on your listings, in your chats and to anyone who
      has blocked you. Those who followed you earlier still see your name.
    </li>
    <li>
      A listing shows its item in the same way, with your terms and photos. Anyone who has a photo's
      address can open it. The other person in a chat sees what you have read.
    </li>
    <li>
      A barcode that you submit, or save with an item, is shown to everyone with what its case
      holds, without your name. Imported barcodes are not.
    </li>
  </ul>
  <h2>Who else gets anything</h2>
  <ul>
    <li>
      TMDB gets the titles that you search for, import or save, and your language. They come from
      this server, without your name or address.
    </li>
    <li>The operator's mail server gets your email, to send you links.</li>
    <li>
      If the operator runs a language model, it gets your insights to reword, with their amounts but
      without titles or your name.
    </li>
  </ul>
  <h2>Deleting it</h2>
  <p>
    Settings, then Delete account, removes your account and its data. Your barcode matches and
    reports stay without your name, as does the title of each listing in the other person's chat,
    and a record that tells your other devices to erase their copies. Backups hold your data until
    the operator removes them; nightly ones are kept for a week by default.
  </p>
`;

const terms = html`
  <ul>
    <li>
      What you enter stays yours. You let this server store it, and show it as the privacy page
      describes.
    </li>
    <li>List only what you own and may sell or trade, and describe it truthfully.</li>
    <li>
      Abuse, harassment and unlawful content are not tolerated. You can block and report anyone, and
      the operator can withdraw listings and suspend accounts.
    </li>
    <li>
      Deals are between collectors. Shelf handles no payment for them, and a verified barcode does
      not prove that a disc is genuine.
    </li>
    <li>Values, grades and totals are your own figures, not an appraisal.</li>
    <li>When Pro ends, nothing is deleted.</li>
    <li>The service is provided as it is, with no warranty.</li>
  </ul>
`;

const PAGES = {
  privacy: { title: "Privacy", body: privacy },
  terms: { title: "Terms of use", body: terms },
};

export type PageName = keyof typeof PAGES;
export const PAGE_NAMES = Object.keys(PAGES) as PageName[];

export function builtInPage(name: PageName, contactEmail: string | undefined): Html {
  const { title, body } = PAGES[name];
  const contact = contactEmail
    ? html`Write to <a href="mailto:${contactEmail}">${contactEmail}</a>.`
    : "The operator has given no address. Ask whoever invited you to this server.";
  return html`<!doctype html>
    <html lang="en">
      <meta charset="utf-8" />
      <meta name="viewport" content="width=device-width, initial-scale=1" />
      <title>${title} · Shelf</title>
      <style>
        body {
          max-width: 40rem;
          margin: auto;
          padding: 1rem;
          background: #000;
          color: #ede7dd;
          font:
            1rem/1.5 system-ui,
            sans-serif;
        }
        h1,
        h2 {
          font-family: Georgia, serif;
          font-weight: 400;
        }
        li {
          margin-block: 0.5rem;
        }
        a {
          color: #fba952;
        }
      </style>
      <main>
        <h1>${title}</h1>
        ${body}
        <h2 id="contact">Contact</h2>
        <p>${contact}</p>
      </main>
    </html>`;
}

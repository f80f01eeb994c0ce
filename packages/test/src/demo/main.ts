import { startShelf } from "../shelf";
import { seedDemo } from "./seed";

const { PORT = "3000", HOST = "", PUBLIC_URL = "" } = process.env;
let seeded = false;

const shelf = await startShelf({
  engine: "embedded",
  settings: { PORT, HOST, PUBLIC_URL },
  onLogLine: (line) => void (seeded && process.stdout.write(line)),
});
const { you } = await seedDemo(shelf);
seeded = true;

process.stdout.write(
  `The Shelf demo is running at ${shelf.url}\n` +
    `Sign in as ${you.email} with the password ${you.password}\n` +
    "It lives in memory: nothing is kept when it stops.\n",
);
for (const signal of ["SIGINT", "SIGTERM"])
  process.once(signal, () => shelf.stop().then(() => process.exit(0)));

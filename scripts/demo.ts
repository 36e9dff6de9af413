import { paths } from '@/functions/src/records';
import { runCommand } from './content/command';
import { adminOf, PASSWORD, seedLearner } from './learners/seed';
import { STORIES } from './learners/stories';
import { DEV_STACK, urlOf } from './stack/stack';

async function removeEarlier(email: string) {
  const { auth, firestore } = adminOf(DEV_STACK);
  for (const { uid } of (await auth.getUsers([{ email }])).users) {
    await firestore.recursiveDelete(firestore.doc(paths.learner(uid)));
    await auth.deleteUser(uid);
  }
}

runCommand(async () => {
  await fetch(urlOf(DEV_STACK, 'auth')).catch(() => {
    throw new Error('The emulators are not running; run `npm start` in another terminal first.');
  });
  console.log(`Sign in with the password ${PASSWORD} as:`);
  for (const [name, story] of Object.entries(STORIES)) {
    const email = `${name}@example.com`;
    await removeEarlier(email);
    await seedLearner(DEV_STACK, email, story);
    console.log(`  ${email}`);
  }
});

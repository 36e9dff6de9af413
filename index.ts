import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { Root } from '@/app/root';

// In the web's sign-in pop-up, this hands Google's answer to the page that opened it.
maybeCompleteAuthSession();
void preventAutoHideAsync();
registerRootComponent(Root);

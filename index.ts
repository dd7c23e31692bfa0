import { registerRootComponent } from 'expo';
import { phoneServices } from '@/adapters/phoneServices';
import { appFor } from '@/root/App';
import { registerHeadlessWork } from '@/root/headless/headlessWork';
import { launchWith } from '@/root/launch';

const launch = launchWith(phoneServices());

registerHeadlessWork(launch);
registerRootComponent(appFor(launch));

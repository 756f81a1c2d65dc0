import { registerRootComponent } from 'expo';
// Before the rest, so that an error while the rest loads is reported too.
import '@/context/diagnostics-at-launch';
import { Root } from '@/app/Root';

registerRootComponent(Root);

// Worker threads do not inherit a loader, so those that run from source import this first.
import { register } from 'tsx/esm/api';

register();

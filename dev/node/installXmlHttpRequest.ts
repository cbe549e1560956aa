import { NodeXmlHttpRequest } from './xmlHttpRequest';

// axios looks for this global when it loads, so import this module before anything from src.
Object.assign(globalThis, { XMLHttpRequest: NodeXmlHttpRequest });

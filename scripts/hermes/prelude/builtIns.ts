// Built into the Hermes version that React Native embeds.
import { atobPolyfill, btoaPolyfill } from 'js-base64';

function defineMethods(target: object, methods: Record<string, unknown>): void {
  for (const [name, value] of Object.entries(methods)) {
    Object.defineProperty(target, name, { value, writable: true, configurable: true });
  }
}

function at(this: ArrayLike<unknown>, index: number): unknown {
  return this[index < 0 ? this.length + index : index];
}

defineMethods(String.prototype, { at });
defineMethods(Object.getPrototypeOf(Uint8Array.prototype) as object, { at });
defineMethods(Array.prototype, {
  at,
  toReversed(this: unknown[]) {
    return [...this].reverse();
  },
  toSpliced(this: unknown[], ...spliceArguments: [number, number, ...unknown[]]) {
    const copy = [...this];
    copy.splice(...spliceArguments);
    return copy;
  },
});

defineMethods(Symbol, { asyncIterator: Symbol('Symbol.asyncIterator') });

defineMethods(Promise, {
  allSettled: (promises: Iterable<unknown>) =>
    Promise.all(
      Array.from(promises, promise =>
        Promise.resolve(promise).then(
          value => ({ status: 'fulfilled', value }),
          (reason: unknown) => ({ status: 'rejected', reason })
        )
      )
    ),
  withResolvers() {
    const resolvers = {};
    const promise = new Promise((resolve, reject) => Object.assign(resolvers, { resolve, reject }));
    return { promise, ...resolvers };
  },
});

class TextEncoder {
  readonly encoding = 'utf-8';

  encode(text = ''): Uint8Array {
    const wellFormedText = text.replace(/\p{Surrogate}/gu, '\ufffd');
    const binaryString = unescape(encodeURIComponent(wellFormedText));
    return Uint8Array.from(binaryString, character => character.charCodeAt(0));
  }
}

defineMethods(globalThis, { TextEncoder, atob: atobPolyfill, btoa: btoaPolyfill });

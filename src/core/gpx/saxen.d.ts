declare module 'saxen' {
  interface Handlers {
    openTag(name: string, getAttributes: () => Record<string, string | undefined>): void;
    closeTag(): void;
    text(text: string): void;
    cdata(text: string): void;
    comment(): void;
    error(error: Error, getContext: () => { data?: string }): void;
  }

  export class Parser {
    on<Name extends keyof Handlers>(name: Name, handler: Handlers[Name]): this;
    write(xml: string): this;
    end(): Error | null;
  }

  export function decode(text: string): string;
}

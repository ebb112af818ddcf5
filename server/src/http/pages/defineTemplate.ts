import { Eta } from "eta";

const eta = new Eta({ autoEscape: true, rmWhitespace: true });

/**
 * Compiles an Eta template, whose data is `it`. `<%= %>` escapes its value, and `<%~ %>` is only for
 * markup that this server produced. Templates are strings, so the build includes them in `dist`.
 */
export function defineTemplate<Data extends object>(source: string): (data: Data) => string {
  const template = eta.compile(source);
  return (data) => eta.render(template, data);
}

import type { z } from 'zod';

/** Who may call a route. A route that says nothing is for signed-in owners only. */
export type Access = 'owner' | 'public' | 'admin';

/** One route of the API. The server validates and documents it from this, and the app calls it through this. */
export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  url: string;
  config?: { access?: Access; needsRecentSignIn?: boolean };
  schema: {
    summary: string;
    params?: z.ZodType;
    querystring?: z.ZodType;
    body?: z.ZodType;
    response: { 200: z.ZodType };
  };
}

export const endpoint = <E extends Endpoint>(definition: E): E => definition;

type InputPart = 'params' | 'querystring' | 'body';

export type InputOf<E extends Endpoint> = {
  [Part in keyof E['schema'] & InputPart]: z.input<E['schema'][Part]>;
};

export type AnswerOf<E extends Endpoint> = z.output<E['schema']['response'][200]>;

import {
  createDeviceCode,
  HttpError,
  invalid,
  linkAppleIdentity,
  previewCode,
  signInWithCode,
} from '@fitness/contract';
import type { FastifyRequest } from 'fastify';
import type { Reader } from '../../db/tables';
import { sha256 } from '../../lib/secrets';
import type { Module } from '../../server/module';
import { minuteCounter } from '../../server/rate-limits';
import { type CodeRow, hashCode, issueCode, linkBase, usableCode } from './codes';
import { deskSignInRoutes } from './desk-routes';
import { linkIdentity, preview } from './link-identity';
import { linksFileRoutes } from './links-file';
import { redeemCodes } from './redeem';
import { reviewerRoutes } from './reviewer';

const WRONG_CODE = 'This code is wrong, has expired or has been used';
const WRONG_CODES_A_MINUTE = 100;

export const signInCodes: Module = {
  routes(routes, context) {
    const { read, writer } = context;
    const countWrongCode = minuteCounter();

    /** Only wrong codes are counted and refused, so a guesser cannot lock out those who share an address. */
    function wrongCode({ caller, ip }: FastifyRequest): HttpError {
      if (countWrongCode(caller?.id ?? ip) > WRONG_CODES_A_MINUTE) {
        return new HttpError(
          'rate_limited',
          'Too many wrong codes. Check yours, and try again in a minute',
        );
      }
      // To a member, a 401 would say that their own sign-in had ended.
      return caller ? invalid({ code: WRONG_CODE }) : new HttpError('unauthorized', WRONG_CODE);
    }

    async function enteredCode(
      db: Reader,
      now: number,
      typed: string,
      request: FastifyRequest,
    ): Promise<CodeRow> {
      const code = await usableCode(db, now, hashCode(typed));
      if (!code) throw wrongCode(request);
      return code;
    }

    routes.add(signInWithCode, async ({ request, body: { code, nonce } }) => {
      const [codeHash, nonceHash] = [hashCode(code), nonce && sha256(nonce)];
      // Anyone can post here, so a wrong code does not reach the writer.
      const signedIn =
        (await read((db, now) => usableCode(db, now, codeHash, nonceHash))) &&
        (await writer.submitForVisitor(redeemCodes, { codeHash, nonceHash }));
      if (!signedIn) throw wrongCode(request);
      return signedIn;
    });

    routes.add(previewCode, ({ request, caller, body }) =>
      read(async (db, now) =>
        preview(db, await enteredCode(db, now, body.code, request), caller.id),
      ),
    );

    routes.add(linkAppleIdentity, ({ request, caller, body }) =>
      writer.run(async (trx, now) => {
        const code = await enteredCode(trx, now, body.code, request);
        return { user: await linkIdentity(trx, now, code, caller.id) };
      }),
    );

    routes.add(createDeviceCode, ({ request, caller }) =>
      writer.run((trx, now) =>
        issueCode({ trx, now, baseUrl: linkBase(context, request) }, caller.id, 'device'),
      ),
    );

    deskSignInRoutes(routes, context);
    linksFileRoutes(routes, context);
    reviewerRoutes(routes, context);
  },
};

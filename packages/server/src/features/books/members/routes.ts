import type { HttpEnv } from '#platform/http';
import type { OpenBook } from '../access';

import {
  bookNameSchema,
  handOverSchema,
  listedBookSchema,
  memberRoleSchema,
  newBookInvitationSchema,
  receivedBookInvitationSchema,
  sentBookInvitationSchema,
} from '@tarazu/domain/books';
import { idField, pageOf } from '@tarazu/domain/input';
import { allow, createRouter, DONE, doneSchema, idParams, jsonBody, jsonReply, route, wholeList } from '#platform/http';
import { findAccess } from '../access';
import { accept, decline, invite, listReceived, listSent, revoke } from './invitations';
import { getListedBook, handOver, listBooks, removeMember, renameBook, setMemberRole } from './members';

const memberParams = idParams.extend({ userId: idField });

async function open({ platform, user }: HttpEnv['Variables'], { id }: { id: string }): Promise<OpenBook> {
  return { ...(await findAccess(platform.db, user.id, id)), platform };
}

const listed = ({ platform, userId, bookId }: OpenBook): ReturnType<typeof getListedBook> =>
  getListedBook(platform.db, userId, bookId);

export const memberRoutes = createRouter()
  .openapi(
    route('get', '/books', allow('signed_in'), {
      summary: 'The books that are open to me, my own first',
      responses: jsonReply(pageOf(listedBookSchema)),
    }),
    async (c) => c.json(wholeList(await listBooks(c.var.platform.db, c.var.user.id)), 200),
  )
  .openapi(
    route('patch', '/books/{id}', allow('signed_in'), {
      summary: 'Name a book that I own',
      request: { params: idParams, body: jsonBody(bookNameSchema) },
      responses: jsonReply(listedBookSchema),
    }),
    async (c) => {
      const book = await open(c.var, c.req.valid('param'));
      await renameBook(book, c.req.valid('json').name);
      return c.json(await listed(book), 200);
    },
  )
  .openapi(
    route('post', '/books/{id}/members', allow('with_profile'), {
      summary: 'Invite a contact into a book that I own',
      request: { params: idParams, body: jsonBody(newBookInvitationSchema) },
      responses: jsonReply(sentBookInvitationSchema),
    }),
    async (c) => c.json(await invite(await open(c.var, c.req.valid('param')), c.req.valid('json')), 200),
  )
  .openapi(
    route('put', '/books/{id}/members/{userId}', allow('signed_in'), {
      summary: 'Change a member’s role',
      request: { params: memberParams, body: jsonBody(memberRoleSchema) },
      responses: jsonReply(listedBookSchema),
    }),
    async (c) => {
      const book = await open(c.var, c.req.valid('param'));
      await setMemberRole(book, c.req.valid('param').userId, c.req.valid('json').role);
      return c.json(await listed(book), 200);
    },
  )
  .openapi(
    route('delete', '/books/{id}/members/{userId}', allow('signed_in'), {
      summary: 'Remove a member, or leave',
      request: { params: memberParams },
      responses: jsonReply(doneSchema),
    }),
    async (c) => {
      await removeMember(await open(c.var, c.req.valid('param')), c.req.valid('param').userId);
      return c.json(DONE, 200);
    },
  )
  .openapi(
    route('post', '/books/{id}/hand-over', allow('signed_in'), {
      summary: 'Make a member the owner. I stay on as a munim',
      request: { params: idParams, body: jsonBody(handOverSchema) },
      responses: jsonReply(listedBookSchema),
    }),
    async (c) => {
      const book = await open(c.var, c.req.valid('param'));
      await handOver(book, c.req.valid('json'));
      return c.json(await listed(book), 200);
    },
  )
  .openapi(
    route('get', '/books/{id}/invitations', allow('signed_in'), {
      summary: 'The open invitations into a book. Only its owner sees any',
      request: { params: idParams },
      responses: jsonReply(pageOf(sentBookInvitationSchema)),
    }),
    async (c) => {
      const { platform, bookId, role } = await open(c.var, c.req.valid('param'));
      return c.json(wholeList(role === 'owner' ? await listSent(platform.db, bookId, platform.now()) : []), 200);
    },
  )
  .openapi(
    route('delete', '/books/{id}/invitations/{invitationId}', allow('signed_in'), {
      summary: 'Take back an invitation',
      request: { params: idParams.extend({ invitationId: idField }) },
      responses: jsonReply(doneSchema),
    }),
    async (c) => {
      await revoke(await open(c.var, c.req.valid('param')), c.req.valid('param').invitationId);
      return c.json(DONE, 200);
    },
  )
  .openapi(
    route('get', '/book-invitations', allow('signed_in'), {
      summary: 'The invitations into books that await my answer',
      responses: jsonReply(pageOf(receivedBookInvitationSchema)),
    }),
    async (c) => c.json(wholeList(await listReceived(c.var.platform.db, c.var.user.id, c.var.platform.now())), 200),
  )
  .openapi(
    route('post', '/book-invitations/{id}/accept', allow('with_profile'), {
      summary: 'Join a book',
      request: { params: idParams },
      responses: jsonReply(listedBookSchema),
    }),
    async (c) => {
      const { platform, user } = c.var;
      const bookId = await accept(platform, user.id, c.req.valid('param').id);
      return c.json(await getListedBook(platform.db, user.id, bookId), 200);
    },
  )
  .openapi(
    route('post', '/book-invitations/{id}/decline', allow('signed_in'), {
      summary: 'Decline an invitation. The owner is not told',
      request: { params: idParams },
      responses: jsonReply(doneSchema),
    }),
    async (c) => {
      await decline(c.var.platform, c.var.user.id, c.req.valid('param').id);
      return c.json(DONE, 200);
    },
  );

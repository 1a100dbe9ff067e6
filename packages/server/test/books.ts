import type { TestUser } from './harness';

/** Into the owner's own book, whose id is theirs. */
export async function addBookMember(owner: TestUser, member: TestUser, role = 'munim') {
  const { id } = await owner.post(`/books/${owner.id}/members`, { contact: member.user.contact, role });
  return member.post(`/book-invitations/${id}/accept`);
}

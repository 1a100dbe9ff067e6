export const bookMembers = {
  refusals: {
    book_member_already: 'This person is in these books already',
    book_full: 'The books can be shared with at most {{limit}} people',
  },
  alerts: {
    book_invitation: {
      title: 'You are invited to a firm’s books',
      body: 'Open the invitation to accept or decline it.',
    },
    book_member_joined: { title: 'An invitation was accepted', body: 'Your books have a new member.' },
    book_membership_ended: {
      title: 'You were removed from a firm’s books',
      body: 'Your own books are as they were.',
    },
    book_handed_over: { title: 'A firm’s books were handed to you', body: 'You are now their owner.' },
    book_closing: {
      title: 'Books that you work in will be deleted',
      body: 'Their owner has asked for their data to be deleted. Ask them to hand the books over, or export what you need.',
    },
  },
  invitationMail:
    'You are invited to a firm’s account books on Tarazu. To see whose, sign in with this e-mail address within {{days}} days and open Books.',
};

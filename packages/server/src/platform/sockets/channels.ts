/** Which members listen on which channels. */
export class Channels<Member> {
  private readonly membersByChannel = new Map<string, Set<Member>>();
  private readonly channelsByMember = new Map<Member, Set<string>>();

  join(member: Member, channel: string): void {
    this.membersByChannel.set(channel, (this.membersByChannel.get(channel) ?? new Set<Member>()).add(member));
    this.channelsByMember.set(member, (this.channelsByMember.get(member) ?? new Set<string>()).add(channel));
  }

  leaveAll(member: Member): void {
    for (const channel of this.channelsByMember.get(member) ?? []) {
      const members = this.membersByChannel.get(channel);
      members?.delete(member);
      if (members?.size === 0) this.membersByChannel.delete(channel);
    }
    this.channelsByMember.delete(member);
  }

  /** Each member once, however many of the channels it is on. */
  membersOf(channels: string[]): Set<Member> {
    return new Set(channels.flatMap((channel) => [...(this.membersByChannel.get(channel) ?? [])]));
  }
}

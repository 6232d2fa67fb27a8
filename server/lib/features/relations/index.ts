export { fellowPlayersOf } from './fellowPlayers';
export {
  blockedBetween,
  blockedIds,
  blockedWith,
  blockedWithAny,
  connectedIds,
  connectionsOf,
  invitableBy,
  involves,
  isBetween,
} from './relations';

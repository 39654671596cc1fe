import { channelApi } from '@loquat/domain/channel/channel.api';
import { defineRoute } from '../../shared/route';
import {
  getChannel,
  listChannelSlots,
  replaceChannelKey,
  requestChannelBooking,
} from './channel.service';

export const channelRoutes = [
  defineRoute(channelApi.get, getChannel),
  defineRoute(channelApi.replaceKey, replaceChannelKey),
  defineRoute(channelApi.listSlots, listChannelSlots),
  defineRoute(channelApi.requestBooking, requestChannelBooking),
];

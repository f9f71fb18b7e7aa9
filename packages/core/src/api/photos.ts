import { z } from 'zod';
import { PHOTO_LIMITS } from '../rules/photos';
import { me, ownPhoto } from './profiles';
import { defineRoute } from './route';
import { id } from './shapes';

const params = z.object({ key: id });

export const photosApi = {
  upload: defineRoute({
    method: 'POST',
    path: '/photos',
    summary: 'Add a JPEG or PNG photo',
    access: 'active',
    upload: 'photo',
    response: ownPhoto,
  }),
  reorder: defineRoute({
    method: 'PUT',
    path: '/me/photos/order',
    summary: 'Put the photos in a new order',
    access: 'active',
    body: z.object({ keys: z.array(id).max(PHOTO_LIMITS.perMember) }),
    response: me,
  }),
  remove: defineRoute({
    method: 'DELETE',
    path: '/photos/:key',
    summary: 'Remove a photo, unless it is the last',
    access: 'active',
    params,
    response: me,
  }),
  full: defineRoute({
    method: 'GET',
    path: '/photos/:key',
    summary: 'A photo, for a caller who may see it',
    access: 'active',
    params,
    produces: 'image/jpeg',
  }),
  thumb: defineRoute({
    method: 'GET',
    path: '/photos/:key/thumb',
    summary: "A photo's thumbnail, for a caller who may see it",
    access: 'active',
    params,
    produces: 'image/jpeg',
  }),
};

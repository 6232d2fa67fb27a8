export const mediaErrors = {
  server_not_set: 'This build of the app has no secure (HTTPS) server address',
  not_an_image: 'That file is not an image that can be read. Choose a JPEG, PNG or WebP',
  image_too_large: 'That image is too large: the limit is %{megabytes} MB',
  image_too_many_pixels: 'That image is too large: the limit is %{megapixels} megapixels',
  picture_limit: 'A club can add %{max} pictures a day. Try again tomorrow',
};

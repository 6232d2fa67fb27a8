export const deliveryErrors = {
  bad_push_address: 'A browser can be reached only at an HTTPS address',
  too_many_tests: 'You can send yourself %{max} tests an hour',
};

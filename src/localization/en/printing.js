export default {
  printing: {},
};

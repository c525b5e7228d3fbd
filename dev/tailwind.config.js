const productionConfig = require("../tailwind.config");

module.exports = {
  ...productionConfig,
  content: [...productionConfig.content, `${__dirname}/services/**/*.tsx`],
};

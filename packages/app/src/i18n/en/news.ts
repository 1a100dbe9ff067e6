export const news = {
  "category": "Category",
  "categories": {
    "updates": "Updates",
    "policy": "Policy",
    "sentiment": "Sentiment"
  },
  "firstLanguage": "Language shown first",
  "inLanguage": {
    "en": "In English",
    "hi": "In Hindi"
  },
  "edited": "Edited {{time}}",
  "onlyStaffSee": "This is unpublished. Only staff can see it.",
  "seePrices": "See prices",
  "empty": {
    "title": "No news here yet",
    "message": "Crop updates, government policy and market sentiment appear here as our analysts publish them.",
    "seeAll": "See all news"
  },
  "kinds": {
    "forecast": "Forecast",
    "fundamental": "Analysis"
  },
  "kindLists": {
    "forecast": "Forecasts",
    "fundamental": "Analysis notes"
  },
  "analyses": {
    "title": "Forecasts and analysis",
    "hint": "Analysts' calls, and how they fared",
    "none": {
      "forecast": "No forecasts yet",
      "fundamental": "No analysis notes yet"
    },
    "noneMessage": "They appear here, and on each commodity's page, once an analyst publishes them.",
    "allCommodities": "See all commodities"
  },
  "forecast": {
    "sectionTitle": "Analysts' forecast",
    "none": "No forecast at present",
    "directions": {
      "up": "Up",
      "flat": "Flat",
      "down": "Down"
    },
    "horizon": "{{count}}-day call",
    "due": "{{unit}}, all India, on {{day}}",
    "wasDue": "{{unit}} · Horizon passed on {{day}}",
    "startedAt": "Started at {{price}}",
    "endedAt": "Ended at {{price}}",
    "inRange": "Within range",
    "outOfRange": "Outside range",
    "rightDirection": "Right direction",
    "wrongDirection": "Wrong direction",
    "awaitingPrices": "Not scored yet",
    "withdrawn": "Withdrawn",
    "withdrawnNotice": "This forecast was withdrawn. Its figures still count in the track record."
  },
  "record": {
    "title": "Track record",
    "outOf": "{{right}} of {{total}}",
    "none": "No forecast has been scored yet.",
    "width": "Ranges were ±{{percent}}% on average.",
    "tooFew": "Too few forecasts to judge by yet.",
    "awaiting_one": "{{count}} has ended and is waiting for prices.",
    "awaiting_other": "{{count}} have ended and are waiting for prices.",
    "how": "How forecasts are scored",
    "howLevel": "On a forecast's last day we take the all-India 7-day level: the middle one of each mandi's latest price that week. The forecast is within range if that level lies between its low and high.",
    "howDirection": "The direction is judged from the level on the day it was published. A move of {{percent}}% or less is flat.",
    "howLocked": "The figures lock {{minutes}} minutes after publishing. A withdrawn forecast is scored like any other, so no miss can be hidden.",
    "caution": "A forecast is an opinion. Your own mandi's price can differ from the all-India level."
  },
  "staff": {
    "news": "News posts",
    "newsHint": "Write, edit or unpublish",
    "analysesHint": "Publish a call or a note on a commodity",
    "newPost": "New post",
    "new": {
      "forecast": "New forecast",
      "fundamental": "New note"
    },
    "table": "Newest first",
    "commodity": "Commodity",
    "range": "Range",
    "status": "Status",
    "published": "Published",
    "unpublished": "Unpublished",
    "emptyTitle": "Nothing written yet",
    "emptyMessage": "Choose “{{button}}” to write the first."
  },
  "editor": {
    "language": "Language",
    "title": "Title",
    "body": "Text",
    "bodyHint": "Markdown works: ## Heading, **bold**, - list, [link](https://…) and tables.",
    "preview": "Preview",
    "previewEmpty": "What you write shows here as readers will see it.",
    "publish": "Publish",
    "publishAgain": "Publish again",
    "unpublish": "Unpublish",
    "unpublishTitle": "Unpublish this?",
    "unpublishMessage": "Readers will no longer see it. You can publish it again later.",
    "withdrawMessage": "Readers will no longer see its words. Its figures stay in the track record, marked as withdrawn, and will still be scored.",
    "level": "Latest 7-day level, all India: {{price}}",
    "noLevel": "It has no prices yet, and a forecast is scored only against prices.",
    "direction": "Direction",
    "low": "Low",
    "high": "High",
    "fromLevel": "{{change}} from the level",
    "atOdds": "This direction and range cannot both come true. A move of {{percent}}% or less counts as flat.",
    "horizon": "Horizon",
    "days": "days",
    "scoredOn": "Scored against the level on {{day}}",
    "willLock": "These figures lock {{minutes}} minutes after you publish, and are scored even if you unpublish.",
    "locked": "The figures are locked. You can still mend the words. If your view has changed, publish a new forecast."
  }
};

/** Words that every feature may use. */
export const shared = {
  "app": {
    "name": "Tarazu"
  },
  "tabs": {
    "all": "Main sections",
    "Prices": "Prices",
    "Market": "Market",
    "Books": "Books",
    "News": "News",
    "Profile": "Profile"
  },
  "common": {
    "add": "Add",
    "all": "All",
    "apply": "Apply",
    "back": "Back",
    "cancel": "Cancel",
    "choose": "Choose",
    "clear": "Clear",
    "clearNamed": "Clear {{name}}",
    "close": "Close",
    "continue": "Continue",
    "copied": "Copied. Paste it where you want to send it",
    "date": "Date",
    "delete": "Delete",
    "done": "Done",
    "edit": "Edit",
    "filters": "Filters",
    "loadMore": "Show more",
    "more": "More options",
    "none": "None",
    "optional": "(optional)",
    "refresh": "Refresh",
    "remove": "Remove",
    "retry": "Try again",
    "save": "Save",
    "saved": "Saved",
    "search": "Search",
    "seeAll": "See all",
    "share": "Share",
    "deletedUser": "Deleted user"
  },
  "states": {
    "loading": "Loading",
    "asOf": "As of {{time}}",
    "noConnection": "No connection",
    "needsConnection": "This needs a connection. Check your network and try again.",
    "offlineTitle": "You are offline",
    "offlineMessage": "This will load when the connection is back.",
    "errorTitle": "This did not load",
    "unexpected": "Something went wrong. Try again.",
    "unavailableTitle": "Not available",
    "notAllowed": "Your account does not have access to this screen.",
    "crashTitle": "This screen ran into a problem",
    "crashMessage": "Everything you saved is safe.",
    "noMatches": "Nothing found",
    "noMatchesHint": "Try another spelling or fewer letters."
  },
  "unsaved": {
    "title": "Leave without saving?",
    "message": "What you entered here will be lost.",
    "discard": "Discard",
    "keepEditing": "Keep editing"
  },
  "time": {
    "today": "Today",
    "yesterday": "Yesterday",
    "justNow": "Just now",
    "minutesAgo": "{{count}} min ago",
    "hoursAgo_one": "{{count}} hour ago",
    "hoursAgo_other": "{{count}} hours ago",
    "daysAgo": "{{count}} days ago",
    "beforeDawn": "{{time}} am",
    "morning": "{{time}} am",
    "afternoon": "{{time}} pm",
    "evening": "{{time}} pm",
    "night": "{{time}} pm",
    "todayAt": "{{time}} today"
  },
  "calendar": {
    "previousMonth": "Previous month",
    "nextMonth": "Next month",
    "previousYear": "Previous year",
    "nextYear": "Next year",
    "sun": "Sun",
    "mon": "Mon",
    "tue": "Tue",
    "wed": "Wed",
    "thu": "Thu",
    "fri": "Fri",
    "sat": "Sat"
  },
  "units": {
    "quintal": "Quintal",
    "kg": "Kg",
    "tonne": "Tonne",
    "litre": "Litre"
  },
  "unitsShort": {
    "quintal": "qtl",
    "kg": "kg",
    "tonne": "t",
    "litre": "L"
  },
  "perUnit": {
    "quintal": "per quintal",
    "kg": "per kg",
    "tonne": "per tonne",
    "litre": "per litre"
  },
  "roles": {
    "farmer": "Farmer",
    "supplier": "Supplier or loader",
    "trader": "Trader",
    "buyer": "Buyer",
    "commission_agent": "Commission agent",
    "broker": "Broker",
    "feed_company": "Feed company",
    "dal_mill": "Dal mill",
    "merchant": "Agri merchant"
  },
  "staffRoles": {
    "none": "Not staff",
    "analyst": "Analyst",
    "admin": "Admin"
  },
  "categories": {
    "pulses": "Pulses",
    "spices": "Spices",
    "grain": "Grains",
    "vegoil_oilseed": "Oils and oilseeds",
    "oil_meal": "Oil meals",
    "other": "Other"
  },
  "sides": {
    "sell": "Sell",
    "buy": "Buy"
  },
  "languages": {
    "en": "English",
    "hi": "हिन्दी"
  }
};

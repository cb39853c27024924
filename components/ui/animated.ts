// All that rests on Reanimated loads through this one module. Code that two lazy modules
// share would go into the web build's start-up bundle instead.
export { default as OpenSheet } from "./OpenSheet";
export { default as Ring } from "./Ring";
export { default as Swipe } from "./Swipe";

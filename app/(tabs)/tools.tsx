export { default } from "@/tools/ToolList";

export { default } from "@/components/ui/NotFound";

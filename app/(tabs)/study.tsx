export { default } from "@/components/study/StudyHome";

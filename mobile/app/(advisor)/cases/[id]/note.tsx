export { NoteScreen as default } from "@/components/console/NoteScreen";

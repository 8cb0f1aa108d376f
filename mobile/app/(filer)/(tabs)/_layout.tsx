export { FilerTabs as default } from "@/components/app/RoleTabs";

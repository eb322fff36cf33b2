export { TagsScreen as default } from "~/components/settings/tags-screen";

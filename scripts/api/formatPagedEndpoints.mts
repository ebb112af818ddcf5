import type { OpenApiDocument, Operation } from "./openApi.mts";

function toPascalCase(name: string): string {
  return name.charAt(0).toUpperCase() + name.slice(1);
}

/** The endpoint generator names arguments in camel case. */
function formatArgument(parameterName: string): string {
  return `queryArg.${parameterName.replace(/_(\w)/g, (_match, letter) => letter.toUpperCase())}`;
}

function formatEndpoint(path: string, { operationId, tags, parameters = [] }: Operation): string {
  const typeName = `Api.${toPascalCase(operationId)}`;
  const filters = parameters.filter(({ name }) => name !== "page");
  const hasFilters = filters.length > 0;
  const url = path.replace(
    /{(\w+)}/g,
    (_match, name) => `\${encodeURIComponent(${formatArgument(name)})}`,
  );
  const queryFields = filters
    .filter((parameter) => parameter.in === "query")
    .map(({ name }) => `${name}: ${formatArgument(name)},`);

  return `${operationId}Pages: build.infiniteQuery<
      ${typeName}ApiResponse, ${hasFilters ? `Omit<${typeName}ApiArg, "page">` : "void"}, number
    >({
      infiniteQueryOptions,
      query: ({ ${hasFilters ? "queryArg," : ""} pageParam }) => ({
        url: \`${url}\`,
        params: { ${queryFields.join(" ")} page: pageParam },
      }),
      providesTags: ${JSON.stringify(tags)},
    }),`;
}

/** An infinite query, which the endpoint generator lacks, for each GET with a `page` parameter. */
export function formatPagedEndpoints(document: OpenApiDocument): string {
  const operations = Object.entries(document.paths).flatMap(([path, { get: operation }]) =>
    operation?.parameters?.some(({ name }) => name === "page") ? [{ path, operation }] : [],
  );
  const endpoints = operations.map(({ path, operation }) => formatEndpoint(path, operation));
  const hookNames = operations.map(
    ({ operation }) => `use${toPascalCase(operation.operationId)}PagesInfiniteQuery`,
  );

  return `import { infiniteQueryOptions } from "@/api/paging";
    import type * as Api from "./endpoints";
    import { api } from "./endpoints";

    export const pagedApi = api.injectEndpoints({
      endpoints: (build) => ({ ${endpoints.join("\n")} }),
    });

    export const { ${hookNames.join(", ")} } = pagedApi;`;
}

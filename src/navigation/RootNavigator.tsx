import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactElement } from "react";
import { LocationPickerScreen } from "@/components/location/LocationPickerScreen";
import { PointPickerScreen } from "@/components/location/PointPickerScreen";
import { BlockedScreen } from "@/components/moderation/BlockedScreen";
import { HiddenScreen } from "@/components/moderation/HiddenScreen";
import { ModeratedUserScreen } from "@/components/moderation/ModeratedUserScreen";
import { ModerationScreen } from "@/components/moderation/ModerationScreen";
import { StandingScreen } from "@/components/moderation/StandingScreen";
import { AccountLoadingScreen } from "@/components/onboarding/AccountLoadingScreen";
import { CodeScreen } from "@/components/onboarding/CodeScreen";
import { LanguageScreen } from "@/components/onboarding/LanguageScreen";
import { PhoneScreen } from "@/components/onboarding/PhoneScreen";
import { ProfileSetupScreen } from "@/components/onboarding/ProfileSetupScreen";
import { OrderScreen } from "@/components/orders/OrderScreen";
import { RecentCallsScreen } from "@/components/orders/RecentCallsScreen";
import { ReviewComposerScreen } from "@/components/reviews/ReviewComposerScreen";
import { ReviewGalleryScreen } from "@/components/reviews/ReviewGalleryScreen";
import { ReviewPhotosScreen } from "@/components/reviews/ReviewPhotosScreen";
import { AboutScreen } from "@/components/settings/AboutScreen";
import { DeleteAccountScreen } from "@/components/settings/DeleteAccountScreen";
import { LegalScreen } from "@/components/settings/LegalScreen";
import { MyCardScreen } from "@/components/sharing/MyCardScreen";
import { ShopDetailScreen } from "@/components/shops/ShopDetailScreen";
import { ShopFormScreen } from "@/components/shops/ShopFormScreen";
import { PhotoViewerScreen } from "@/components/ui/PhotoViewerScreen";
import { SheetHost } from "@/components/ui/SheetHost";
import { SavedWorkersScreen } from "@/components/workers/SavedWorkersScreen";
import { WorkerProfileScreen } from "@/components/workers/WorkerProfileScreen";
import { WorkAreaPickerScreen } from "@/components/workerSetup/WorkAreaPickerScreen";
import { WorkerSectionScreen } from "@/components/workerSetup/WorkerSectionScreen";
import { WorkerSetupScreen } from "@/components/workerSetup/WorkerSetupScreen";
import { WorkPhotosScreen } from "@/components/workPhotos/WorkPhotosScreen";
import { WorkPhotoViewerScreen } from "@/components/workPhotos/WorkPhotoViewerScreen";
import { useAppStage } from "@/features/session/useAppStage";
import type { RootStackParams } from "@/routes";
import { useColors } from "@/theme/useColors";
import { TabNavigator } from "./TabNavigator";

const Stack = createNativeStackNavigator<RootStackParams>();

export function RootNavigator(): ReactElement {
  const stage = useAppStage();
  const { background } = useColors();

  return (
    <NavigationContainer
      theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }}
    >
      <SheetHost>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          {stage === "language" && <Stack.Screen name="Language" component={LanguageScreen} />}
          {stage === "signIn" && (
            <>
              <Stack.Screen name="Phone" component={PhoneScreen} />
              <Stack.Screen name="Code" component={CodeScreen} />
            </>
          )}
          {stage === "accountLoading" && (
            <Stack.Screen name="AccountLoading" component={AccountLoadingScreen} />
          )}
          {stage === "profileSetup" && (
            <Stack.Screen name="ProfileSetup" component={ProfileSetupScreen} />
          )}
          {stage === "main" && (
            <>
              <Stack.Screen name="Tabs" component={TabNavigator} />
              <Stack.Screen name="LocationPicker" component={LocationPickerScreen} />
              <Stack.Screen name="PointPicker" component={PointPickerScreen} />
              <Stack.Screen name="WorkerProfile" component={WorkerProfileScreen} />
              <Stack.Screen name="SavedWorkers" component={SavedWorkersScreen} />
              <Stack.Screen name="WorkerSetup" component={WorkerSetupScreen} />
              <Stack.Screen name="WorkerSection" component={WorkerSectionScreen} />
              <Stack.Screen name="WorkAreaPicker" component={WorkAreaPickerScreen} />
              <Stack.Screen name="Order" component={OrderScreen} />
              <Stack.Screen name="RecentCalls" component={RecentCallsScreen} />
              <Stack.Screen name="ReviewComposer" component={ReviewComposerScreen} />
              <Stack.Screen name="ReviewGallery" component={ReviewGalleryScreen} />
              <Stack.Screen name="WorkPhotos" component={WorkPhotosScreen} />
              <Stack.Screen name="MyCard" component={MyCardScreen} />
              {/* iOS's swipe back would take the swipe to the previous photo. */}
              <Stack.Group screenOptions={{ animation: "fade", gestureEnabled: false }}>
                <Stack.Screen name="PhotoViewer" component={PhotoViewerScreen} />
                <Stack.Screen name="ReviewPhotos" component={ReviewPhotosScreen} />
                <Stack.Screen name="WorkPhotoViewer" component={WorkPhotoViewerScreen} />
              </Stack.Group>
              <Stack.Screen name="ShopDetail" component={ShopDetailScreen} />
              <Stack.Screen name="ShopForm" component={ShopFormScreen} />
              <Stack.Screen name="Hidden" component={HiddenScreen} />
              <Stack.Screen name="Blocked" component={BlockedScreen} />
              <Stack.Screen name="Standing" component={StandingScreen} />
              <Stack.Screen name="Moderation" component={ModerationScreen} />
              <Stack.Screen name="ModeratedUser" component={ModeratedUserScreen} />
              <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
              <Stack.Screen name="About" component={AboutScreen} />
            </>
          )}
          <Stack.Screen name="Legal" component={LegalScreen} navigationKey={stage} />
        </Stack.Navigator>
      </SheetHost>
    </NavigationContainer>
  );
}
